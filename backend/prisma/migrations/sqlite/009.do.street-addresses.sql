-- CreateTable
CREATE TABLE "Street" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "area" INTEGER NOT NULL,
    "name" TEXT NOT NULL,
    "doors" TEXT NOT NULL,
    "credit" TEXT NOT NULL,
    "west" REAL NOT NULL,
    "south" REAL NOT NULL,
    "east" REAL NOT NULL,
    "north" REAL NOT NULL
);

-- CreateTable
CREATE TABLE "StreetWord" (
    "key" TEXT NOT NULL,
    "streetId" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,

    PRIMARY KEY ("key", "streetId", "name")
) WITHOUT ROWID;

-- CreateTable
CREATE TABLE "Locality" (
    "key" TEXT NOT NULL,
    "area" INTEGER NOT NULL,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,

    PRIMARY KEY ("key", "area")
);

-- AlterTable
ALTER TABLE "Address" ADD COLUMN "unit" TEXT NOT NULL DEFAULT '';
ALTER TABLE "Address" ADD COLUMN "recipientName" TEXT;
ALTER TABLE "Address" ADD COLUMN "recipientPhone" TEXT;
ALTER TABLE "Address" ADD COLUMN "pinSource" TEXT;

-- CreateIndex
CREATE INDEX "Street_area_south_north_west_east_idx" ON "Street"("area", "south", "north", "west", "east");
