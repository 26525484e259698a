-- AlterTable
ALTER TABLE "Product" ADD COLUMN     "options" TEXT NOT NULL DEFAULT '[]';

-- CreateTable
CREATE TABLE "OrderLine" (
    "id" TEXT NOT NULL,
    "orderId" TEXT NOT NULL,
    "position" INTEGER NOT NULL,
    "productId" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "qty" INTEGER NOT NULL,
    "priceMinor" INTEGER NOT NULL,
    "imageUrl" TEXT,
    "prescriptionRequired" BOOLEAN NOT NULL,
    "ageRestricted" BOOLEAN NOT NULL,
    "choices" TEXT NOT NULL DEFAULT '[]',
    "note" TEXT NOT NULL DEFAULT '',

    CONSTRAINT "OrderLine_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "OrderLine_orderId_position_key" ON "OrderLine"("orderId", "position");

-- AddForeignKey
ALTER TABLE "OrderLine" ADD CONSTRAINT "OrderLine_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order"("id") ON DELETE RESTRICT ON UPDATE CASCADE;


-- Each order's JSON list of lines becomes rows.
INSERT INTO "OrderLine" ("id", "orderId", "position", "productId", "name", "qty", "priceMinor",
    "imageUrl", "prescriptionRequired", "ageRestricted")
SELECT "id" || '.' || place, "id", place,
    line ->> 'productId', line ->> 'name', (line ->> 'qty')::integer,
    (line ->> 'priceMinor')::integer, line ->> 'imageUrl',
    (line ->> 'prescriptionRequired')::boolean, (line ->> 'ageRestricted')::boolean
FROM "Order", jsonb_array_elements("lines"::jsonb) WITH ORDINALITY AS lines (line, place);

-- The drafts of an unresolved charge hold their lines as those rows' columns, and not as text.
UPDATE "CheckoutGroup" SET "drafts" = (
    SELECT jsonb_agg(draft || jsonb_build_object('note', '', 'lines', (
        SELECT jsonb_agg(line || '{"choices": "[]", "note": ""}' ORDER BY place)
        FROM jsonb_array_elements((draft ->> 'lines')::jsonb) WITH ORDINALITY AS lines (line, place)
    )) ORDER BY place)::text
    FROM jsonb_array_elements("drafts"::jsonb) WITH ORDINALITY AS drafts (draft, place)
) WHERE "drafts" IS NOT NULL;

-- AlterTable
ALTER TABLE "Order" DROP COLUMN "lines",
ADD COLUMN     "note" TEXT NOT NULL DEFAULT '';
