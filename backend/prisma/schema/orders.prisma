enum PaymentState {
  pending
  paid
  failed
  refunded
}

enum Fulfilment {
  standard
  express
  takeaway
}

enum OrderStatus {
  placed
  accepted
  preparing
  ready
  picked_up_by_agent
  delivered
  collected
  cancelled
}

model CheckoutGroup {
  id              String       @id
  userId          String?
  user            User?        @relation(fields: [userId], references: [id], onDelete: SetNull)
  paymentMethodId String
  paymentRef      String       @unique
  paymentState    PaymentState
  totalMinor      Int
  createdAt       DateTime

  orders Order[]

  @@index([userId])
}

model Order {
  id               String        @id
  groupId          String
  group            CheckoutGroup @relation(fields: [groupId], references: [id])
  userId           String?
  user             User?         @relation(fields: [userId], references: [id], onDelete: SetNull)
  storeId          String
  fulfilment       Fulfilment
  status           OrderStatus
  /// The order's own copy of its lines, as JSON.
  lines            String
  subtotalMinor    Int
  deliveryFeeMinor Int
  tipMinor         Int
  createdAt        DateTime

  review Review?

  @@index([userId, createdAt])
  @@index([groupId])
}

model Review {
  id        String   @id
  orderId   String   @unique
  order     Order    @relation(fields: [orderId], references: [id])
  userId    String?
  user      User?    @relation(fields: [userId], references: [id], onDelete: SetNull)
  storeId   String
  stars     Int
  text      String
  createdAt DateTime

  @@index([storeId, createdAt])
  @@index([userId])
}

model Photo {
  id        String   @id
  userId    String
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  bytes     Bytes
  createdAt DateTime

  @@index([userId])
}
