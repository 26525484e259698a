-- CreateTable
CREATE TABLE "RemovedProduct" (
    "storeId" TEXT NOT NULL,
    "id" TEXT NOT NULL,
    "version" BIGINT NOT NULL,

    PRIMARY KEY ("storeId", "id"),
    CONSTRAINT "RemovedProduct_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES "Store" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "SearchWord" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "word" TEXT NOT NULL,
    "means" TEXT NOT NULL,
    "version" BIGINT NOT NULL
);

-- AlterTable
ALTER TABLE "Product" ADD COLUMN "keywords" TEXT NOT NULL DEFAULT '[]';
ALTER TABLE "Product" ADD COLUMN "diets" TEXT NOT NULL DEFAULT '[]';
ALTER TABLE "Product" ADD COLUMN "allergens" TEXT;
ALTER TABLE "Product" ADD COLUMN "version" BIGINT NOT NULL DEFAULT 0;

-- CreateIndex
CREATE INDEX "Product_version_position_idx" ON "Product"("version", "position");

-- CreateIndex
CREATE INDEX "RemovedProduct_version_idx" ON "RemovedProduct"("version");
