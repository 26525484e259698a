-- CreateTable
CREATE TABLE "OwedErasure" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "provider" TEXT,
    "subject" TEXT NOT NULL,
    "grant" TEXT,
    "dueAt" DATETIME NOT NULL,
    "createdAt" DATETIME NOT NULL
);

-- CreateTable
CREATE TABLE "RestoreHold" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "orderId" TEXT,
    "groupId" TEXT,
    CONSTRAINT "RestoreHold_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE CASCADE ON UPDATE CASCADE,
    CONSTRAINT "RestoreHold_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "CheckoutGroup" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateIndex
CREATE INDEX "OwedErasure_dueAt_idx" ON "OwedErasure"("dueAt");

-- CreateIndex
CREATE UNIQUE INDEX "RestoreHold_orderId_key" ON "RestoreHold"("orderId");

-- CreateIndex
CREATE UNIQUE INDEX "RestoreHold_groupId_key" ON "RestoreHold"("groupId");
