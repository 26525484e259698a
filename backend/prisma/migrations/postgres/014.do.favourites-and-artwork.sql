-- CreateEnum
CREATE TYPE "FavouriteKind" AS ENUM ('store', 'product');

-- AlterTable
ALTER TABLE "OrderLine" ADD COLUMN     "artworkUrl" TEXT;

-- CreateTable
CREATE TABLE "Favourite" (
    "userId" TEXT NOT NULL,
    "kind" "FavouriteKind" NOT NULL,
    "targetId" TEXT NOT NULL,
    "storeId" TEXT NOT NULL,
    "at" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "Favourite_pkey" PRIMARY KEY ("userId","kind","targetId")
);

-- AddForeignKey
ALTER TABLE "Favourite" ADD CONSTRAINT "Favourite_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;
