-- AlterTable
ALTER TABLE "User" ADD COLUMN     "avoidAllergens" TEXT NOT NULL DEFAULT '[]',
ADD COLUMN     "diets" TEXT NOT NULL DEFAULT '[]';
