-- AlterTable
ALTER TABLE "Product" ADD COLUMN     "allergens" TEXT,
ADD COLUMN     "diets" TEXT NOT NULL DEFAULT '[]',
ADD COLUMN     "keywords" TEXT NOT NULL DEFAULT '[]',
ADD COLUMN     "version" BIGINT NOT NULL DEFAULT 0;

-- CreateTable
CREATE TABLE "RemovedProduct" (
    "storeId" TEXT NOT NULL,
    "id" TEXT NOT NULL,
    "version" BIGINT NOT NULL,

    CONSTRAINT "RemovedProduct_pkey" PRIMARY KEY ("storeId","id")
);

-- CreateTable
CREATE TABLE "SearchWord" (
    "id" TEXT NOT NULL,
    "word" TEXT NOT NULL,
    "means" TEXT NOT NULL,
    "version" BIGINT NOT NULL,

    CONSTRAINT "SearchWord_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "RemovedProduct_version_idx" ON "RemovedProduct"("version");

-- CreateIndex
CREATE INDEX "Product_version_position_idx" ON "Product"("version", "position");

-- AddForeignKey
ALTER TABLE "RemovedProduct" ADD CONSTRAINT "RemovedProduct_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES "Store"("id") ON DELETE CASCADE ON UPDATE CASCADE;
