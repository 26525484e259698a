-- AlterTable
ALTER TABLE "Store" DROP COLUMN "productsVersion";
