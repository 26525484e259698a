-- CreateTable
CREATE TABLE "OwedErasure" (
    "id" TEXT NOT NULL,
    "provider" "AuthProvider",
    "subject" TEXT NOT NULL,
    "grant" TEXT,
    "dueAt" TIMESTAMP(3) NOT NULL,
    "createdAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "OwedErasure_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RestoreHold" (
    "id" TEXT NOT NULL,
    "orderId" TEXT,
    "groupId" TEXT,

    CONSTRAINT "RestoreHold_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "OwedErasure_dueAt_idx" ON "OwedErasure"("dueAt");

-- CreateIndex
CREATE UNIQUE INDEX "RestoreHold_orderId_key" ON "RestoreHold"("orderId");

-- CreateIndex
CREATE UNIQUE INDEX "RestoreHold_groupId_key" ON "RestoreHold"("groupId");

-- AddForeignKey
ALTER TABLE "RestoreHold" ADD CONSTRAINT "RestoreHold_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "RestoreHold" ADD CONSTRAINT "RestoreHold_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "CheckoutGroup"("id") ON DELETE CASCADE ON UPDATE CASCADE;
