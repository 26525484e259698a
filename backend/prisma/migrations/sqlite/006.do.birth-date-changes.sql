-- AlterTable
ALTER TABLE "User" ADD COLUMN "birthDateChangedAt" DATETIME;
