-- CreateTable
CREATE TABLE "User" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "authProvider" TEXT NOT NULL,
    "providerUserId" TEXT NOT NULL,
    "providerGrant" TEXT,
    "name" TEXT NOT NULL,
    "phone" TEXT NOT NULL DEFAULT '',
    "dateOfBirth" TEXT,
    "defaultAddressId" TEXT,
    "hasSignedIn" BOOLEAN NOT NULL DEFAULT false,
    "createdAt" DATETIME NOT NULL
);

-- CreateTable
CREATE TABLE "Session" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "tokenHash" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "deviceName" TEXT NOT NULL,
    "createdAt" DATETIME NOT NULL,
    "lastSeenAt" DATETIME NOT NULL,
    "expiresAt" DATETIME NOT NULL,
    CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "SignIn" (
    "secretHash" TEXT NOT NULL PRIMARY KEY,
    "provider" TEXT NOT NULL,
    "nonce" TEXT NOT NULL,
    "verifier" TEXT NOT NULL,
    "callbackUrl" TEXT NOT NULL,
    "redirectUri" TEXT NOT NULL,
    "appState" TEXT NOT NULL,
    "appChallenge" TEXT NOT NULL,
    "userId" TEXT,
    "expiresAt" DATETIME NOT NULL,
    CONSTRAINT "SignIn_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Fact" (
    "name" TEXT NOT NULL PRIMARY KEY,
    "value" TEXT NOT NULL
);

-- CreateTable
CREATE TABLE "Counter" (
    "name" TEXT NOT NULL PRIMARY KEY,
    "value" BIGINT NOT NULL
);

-- CreateTable
CREATE TABLE "Store" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "name" TEXT NOT NULL,
    "category" TEXT NOT NULL,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,
    "hours" TEXT NOT NULL,
    "timeZone" TEXT NOT NULL,
    "paused" BOOLEAN NOT NULL DEFAULT false,
    "offersTakeaway" BOOLEAN NOT NULL,
    "deliveryRadiusKm" REAL NOT NULL,
    "prepMinutes" INTEGER NOT NULL DEFAULT 15,
    "slotCapacity" INTEGER,
    "address" TEXT,
    "phone" TEXT,
    "tags" TEXT NOT NULL DEFAULT '[]',
    "imageUrl" TEXT,
    "priorRatingAvg" REAL NOT NULL DEFAULT 0,
    "priorRatingCount" INTEGER NOT NULL DEFAULT 0,
    "reviewStars" INTEGER NOT NULL DEFAULT 0,
    "reviewCount" INTEGER NOT NULL DEFAULT 0,
    "version" BIGINT NOT NULL,
    "productsVersion" BIGINT NOT NULL
);

-- CreateTable
CREATE TABLE "RemovedStore" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "version" BIGINT NOT NULL
);

-- CreateTable
CREATE TABLE "Product" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "storeId" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "section" TEXT NOT NULL,
    "description" TEXT,
    "priceMinor" INTEGER NOT NULL,
    "prescriptionRequired" BOOLEAN NOT NULL DEFAULT false,
    "ageRestricted" BOOLEAN,
    "inStock" BOOLEAN NOT NULL DEFAULT true,
    "imageUrl" TEXT,
    "position" BIGINT NOT NULL,
    CONSTRAINT "Product_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES "Store" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "RecentSearch" (
    "userId" TEXT NOT NULL,
    "folded" TEXT NOT NULL,
    "query" TEXT NOT NULL,
    "at" DATETIME NOT NULL,

    PRIMARY KEY ("userId", "folded"),
    CONSTRAINT "RecentSearch_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "CheckoutGroup" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "userId" TEXT,
    "idempotencyKey" TEXT,
    "requestHash" TEXT,
    "paymentMethodId" TEXT NOT NULL,
    "paymentRef" TEXT NOT NULL,
    "paymentState" TEXT NOT NULL,
    "totalMinor" INTEGER NOT NULL,
    "returnUrl" TEXT NOT NULL,
    "actionUrl" TEXT,
    "drafts" TEXT,
    "gatewayDueAt" DATETIME,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "CheckoutGroup_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "SlotHold" (
    "groupId" TEXT NOT NULL,
    "storeId" TEXT NOT NULL,
    "at" DATETIME NOT NULL,

    PRIMARY KEY ("groupId", "storeId"),
    CONSTRAINT "SlotHold_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "CheckoutGroup" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Order" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "groupId" TEXT NOT NULL,
    "groupSize" INTEGER NOT NULL,
    "groupTotalMinor" INTEGER NOT NULL,
    "userId" TEXT,
    "storeId" TEXT NOT NULL,
    "addressId" TEXT,
    "fulfilment" TEXT NOT NULL,
    "status" TEXT NOT NULL,
    "store" TEXT NOT NULL,
    "lines" TEXT NOT NULL,
    "address" TEXT,
    "photos" TEXT NOT NULL,
    "subtotalMinor" INTEGER NOT NULL,
    "deliveryFeeMinor" INTEGER NOT NULL,
    "tipMinor" INTEGER NOT NULL,
    "totalMinor" INTEGER NOT NULL,
    "paymentMethodId" TEXT NOT NULL,
    "refundedMinor" INTEGER NOT NULL DEFAULT 0,
    "refundDueAt" DATETIME,
    "cancelReason" TEXT,
    "readyAt" DATETIME NOT NULL,
    "pickupAt" DATETIME,
    "pickupCode" TEXT,
    "wrongCodes" INTEGER NOT NULL DEFAULT 0,
    "codeLockedUntil" DATETIME,
    "arrivalState" TEXT,
    "arrivalNote" TEXT,
    "agentId" TEXT,
    "agentName" TEXT,
    "lapsesAt" DATETIME,
    "closedAt" DATETIME,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "Order_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "CheckoutGroup" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
    CONSTRAINT "Order_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "OrderEvent" (
    "number" BIGINT NOT NULL PRIMARY KEY,
    "kind" TEXT NOT NULL,
    "orderId" TEXT NOT NULL,
    "userId" TEXT,
    "isDelivery" BOOLEAN NOT NULL,
    "status" TEXT,
    "messageId" TEXT,
    "notice" TEXT,
    "at" DATETIME NOT NULL,
    CONSTRAINT "OrderEvent_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
    CONSTRAINT "OrderEvent_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "Message" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "AgentPosition" (
    "orderId" TEXT NOT NULL PRIMARY KEY,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,
    "atMs" BIGINT NOT NULL,
    CONSTRAINT "AgentPosition_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Message" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "orderId" TEXT NOT NULL,
    "senderRole" TEXT NOT NULL,
    "text" TEXT NOT NULL,
    "clientId" TEXT,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "Message_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Review" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "orderId" TEXT NOT NULL,
    "userId" TEXT,
    "storeId" TEXT NOT NULL,
    "stars" INTEGER NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "Review_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
    CONSTRAINT "Review_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE SET NULL ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Photo" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "userId" TEXT NOT NULL,
    "expiresAt" DATETIME,
    "createdAt" DATETIME NOT NULL,
    "bytes" BLOB NOT NULL,
    CONSTRAINT "Photo_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "Address" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "userId" TEXT NOT NULL,
    "label" TEXT NOT NULL,
    "line" TEXT NOT NULL,
    "postalCode" TEXT NOT NULL,
    "city" TEXT NOT NULL,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,
    "notes" TEXT NOT NULL,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "Address_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "PostalPlace" (
    "country" TEXT NOT NULL,
    "key" TEXT NOT NULL,
    "city" TEXT NOT NULL,
    "postalCode" TEXT NOT NULL,
    "lat" REAL NOT NULL,
    "lng" REAL NOT NULL,
    "accuracy" INTEGER NOT NULL,
    "strip" INTEGER NOT NULL,

    PRIMARY KEY ("country", "key", "city")
);

-- CreateTable
CREATE TABLE "MapShape" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "cell" INTEGER NOT NULL,
    "kind" TEXT NOT NULL,
    "name" TEXT,
    "geometry" TEXT NOT NULL,
    "credit" TEXT NOT NULL,
    "west" REAL NOT NULL,
    "south" REAL NOT NULL,
    "east" REAL NOT NULL,
    "north" REAL NOT NULL
);

-- CreateIndex
CREATE UNIQUE INDEX "User_authProvider_providerUserId_key" ON "User"("authProvider", "providerUserId");

-- CreateIndex
CREATE UNIQUE INDEX "Session_tokenHash_key" ON "Session"("tokenHash");

-- CreateIndex
CREATE INDEX "Session_userId_idx" ON "Session"("userId");

-- CreateIndex
CREATE INDEX "Session_expiresAt_idx" ON "Session"("expiresAt");

-- CreateIndex
CREATE INDEX "SignIn_userId_idx" ON "SignIn"("userId");

-- CreateIndex
CREATE INDEX "SignIn_expiresAt_idx" ON "SignIn"("expiresAt");

-- CreateIndex
CREATE INDEX "Store_version_idx" ON "Store"("version");

-- CreateIndex
CREATE INDEX "RemovedStore_version_idx" ON "RemovedStore"("version");

-- CreateIndex
CREATE INDEX "Product_storeId_idx" ON "Product"("storeId");

-- CreateIndex
CREATE INDEX "CheckoutGroup_userId_paymentState_idx" ON "CheckoutGroup"("userId", "paymentState");

-- CreateIndex
CREATE INDEX "CheckoutGroup_gatewayDueAt_idx" ON "CheckoutGroup"("gatewayDueAt");

-- CreateIndex
CREATE UNIQUE INDEX "CheckoutGroup_userId_idempotencyKey_key" ON "CheckoutGroup"("userId", "idempotencyKey");

-- CreateIndex
CREATE INDEX "SlotHold_storeId_at_idx" ON "SlotHold"("storeId", "at");

-- CreateIndex
CREATE INDEX "Order_userId_createdAt_id_idx" ON "Order"("userId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Order_userId_closedAt_createdAt_id_idx" ON "Order"("userId", "closedAt", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Order_status_createdAt_id_idx" ON "Order"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Order_createdAt_id_idx" ON "Order"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Order_groupId_idx" ON "Order"("groupId");

-- CreateIndex
CREATE INDEX "Order_refundDueAt_idx" ON "Order"("refundDueAt");

-- CreateIndex
CREATE UNIQUE INDEX "Order_storeId_pickupCode_key" ON "Order"("storeId", "pickupCode");

-- CreateIndex
CREATE UNIQUE INDEX "OrderEvent_messageId_key" ON "OrderEvent"("messageId");

-- CreateIndex
CREATE INDEX "OrderEvent_orderId_number_idx" ON "OrderEvent"("orderId", "number");

-- CreateIndex
CREATE INDEX "OrderEvent_userId_number_idx" ON "OrderEvent"("userId", "number");

-- CreateIndex
CREATE INDEX "OrderEvent_userId_notice_idx" ON "OrderEvent"("userId", "notice");

-- CreateIndex
CREATE UNIQUE INDEX "Message_orderId_clientId_key" ON "Message"("orderId", "clientId");

-- CreateIndex
CREATE UNIQUE INDEX "Review_orderId_key" ON "Review"("orderId");

-- CreateIndex
CREATE INDEX "Review_storeId_createdAt_id_idx" ON "Review"("storeId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Review_userId_idx" ON "Review"("userId");

-- CreateIndex
CREATE INDEX "Photo_userId_idx" ON "Photo"("userId");

-- CreateIndex
CREATE INDEX "Photo_expiresAt_idx" ON "Photo"("expiresAt");

-- CreateIndex
CREATE INDEX "Address_userId_idx" ON "Address"("userId");

-- CreateIndex
CREATE INDEX "PostalPlace_strip_lng_lat_idx" ON "PostalPlace"("strip", "lng", "lat");

-- CreateIndex
CREATE INDEX "MapShape_cell_west_east_south_north_idx" ON "MapShape"("cell", "west", "east", "south", "north");
