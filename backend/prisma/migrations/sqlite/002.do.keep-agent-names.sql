-- AlterTable
ALTER TABLE "Order" ADD COLUMN "pickedUpBy" TEXT;

-- AlterTable
ALTER TABLE "Message" ADD COLUMN "senderName" TEXT;

-- Only each order's latest agent was kept until now, so that name is the best one known.
UPDATE "Order" SET "pickedUpBy" = "agentName"
WHERE "id" IN (SELECT "orderId" FROM "OrderEvent" WHERE "status" = 'picked_up_by_agent');

UPDATE "Message"
SET "senderName" = (SELECT "agentName" FROM "Order" WHERE "Order"."id" = "Message"."orderId")
WHERE "senderRole" = 'agent';
