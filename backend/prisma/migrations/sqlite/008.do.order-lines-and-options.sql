-- CreateTable
CREATE TABLE "OrderLine" (
    "id" TEXT NOT NULL PRIMARY KEY,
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
    CONSTRAINT "OrderLine_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- CreateIndex
CREATE UNIQUE INDEX "OrderLine_orderId_position_key" ON "OrderLine"("orderId", "position");

-- Each order's JSON list of lines becomes rows.
INSERT INTO "OrderLine" ("id", "orderId", "position", "productId", "name", "qty", "priceMinor",
    "imageUrl", "prescriptionRequired", "ageRestricted")
SELECT "Order"."id" || '.' || (line.key + 1), "Order"."id", line.key + 1,
    line.value ->> 'productId', line.value ->> 'name', line.value ->> 'qty',
    line.value ->> 'priceMinor', line.value ->> 'imageUrl',
    line.value ->> 'prescriptionRequired', line.value ->> 'ageRestricted'
FROM "Order", json_each("Order"."lines") AS line;

-- The drafts of an unresolved charge hold their lines as those rows' columns, and not as text.
UPDATE "CheckoutGroup" SET "drafts" = (
    SELECT json_group_array(json_set(draft.value, '$.note', '', '$.lines', json((
        SELECT json_group_array(json_set(line.value, '$.choices', '[]', '$.note', ''))
        FROM json_each(draft.value ->> 'lines') AS line
    ))))
    FROM json_each("drafts") AS draft
) WHERE "drafts" IS NOT NULL;

-- AlterTable
ALTER TABLE "Order" DROP COLUMN "lines";
ALTER TABLE "Order" ADD COLUMN "note" TEXT NOT NULL DEFAULT '';
ALTER TABLE "Product" ADD COLUMN "options" TEXT NOT NULL DEFAULT '[]';
