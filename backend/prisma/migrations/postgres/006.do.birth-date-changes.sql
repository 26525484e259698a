-- AlterTable
ALTER TABLE "User" ADD COLUMN     "birthDateChangedAt" TIMESTAMP(3);
