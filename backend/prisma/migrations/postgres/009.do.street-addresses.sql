-- AlterTable
ALTER TABLE "Address" ADD COLUMN     "pinSource" TEXT,
ADD COLUMN     "recipientName" TEXT,
ADD COLUMN     "recipientPhone" TEXT,
ADD COLUMN     "unit" TEXT NOT NULL DEFAULT '';

-- CreateTable
CREATE TABLE "Street" (
    "id" TEXT NOT NULL,
    "area" INTEGER NOT NULL,
    "name" TEXT NOT NULL,
    "doors" TEXT NOT NULL,
    "credit" TEXT NOT NULL,
    "west" DOUBLE PRECISION NOT NULL,
    "south" DOUBLE PRECISION NOT NULL,
    "east" DOUBLE PRECISION NOT NULL,
    "north" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Street_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "StreetWord" (
    "key" TEXT COLLATE "C" NOT NULL,
    "streetId" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "StreetWord_pkey" PRIMARY KEY ("key","streetId","name") INCLUDE ("lat","lng")
);

-- CreateTable
CREATE TABLE "Locality" (
    "key" TEXT NOT NULL,
    "area" INTEGER NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Locality_pkey" PRIMARY KEY ("key","area")
);

-- CreateIndex
CREATE INDEX "Street_area_south_north_west_east_idx" ON "Street"("area", "south", "north", "west", "east");
