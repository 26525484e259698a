-- AlterTable
ALTER TABLE "Store" ADD COLUMN "mapFields" TEXT;

-- AlterTable
ALTER TABLE "Product" ADD COLUMN "prescriptionSaid" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "MapShape" ADD COLUMN "sourceId" TEXT;
