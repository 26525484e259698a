enum PaymentState {
  pending
  paid
  failed
  refunded
}

enum PaymentFailure {
  declined
  cancelled
  timed_out
  store_unavailable
  out_of_stock
}

enum Reversal {
  pending
  done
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

enum FailedHandover {
  undecided
  decided
}

enum IfMissing {
  refund
  replace
  cancel
}

enum RefundState {
  pending
  refunded
  failed
  manual
  deducted
}

model CheckoutGroup {
  id              String       @id
  userId          String?
  user            User?        @relation(fields: [userId], references: [id], onDelete: SetNull)
  idempotencyKey  String?
  requestHash     String?
  paymentMethodId String
  paymentRef      String
  paymentState    PaymentState
  totalMinor      Int
  returnUrl       String
  actionUrl       String?
  /// The orders to place, as JSON, while the charge is unresolved. So no order row is ever unpaid.
  drafts          String?
  /// When to ask the gateway next: about the charge while pending, and for its void once failed.
  gatewayDueAt    DateTime?
  /// Why a payment placed no orders.
  failure         PaymentFailure?
  /// Set when a failed payment may have taken money: whether the gateway has confirmed its void.
  reversal        Reversal?
  /// Whether the customer has yet to be told the outcome.
  untold          Boolean      @default(false)
  createdAt       DateTime

  orders      Order[]
  holds       SlotHold[]
  restoreHold RestoreHold?

  @@unique([userId, idempotencyKey])
  @@index([userId, paymentState])
  @@index([gatewayDueAt])
}

/// A place in a pickup slot, kept from checkout until the payment fails or the order is cancelled.
model SlotHold {
  groupId String
  group   CheckoutGroup @relation(fields: [groupId], references: [id])
  storeId String
  at      DateTime

  @@id([groupId, storeId])
  @@index([storeId, at])
}

model Order {
  id               String        @id
  groupId          String
  group            CheckoutGroup @relation(fields: [groupId], references: [id])
  groupSize        Int
  groupTotalMinor  Int
  userId           String?
  user             User?         @relation(fields: [userId], references: [id], onDelete: SetNull)
  storeId          String
  addressId        String?
  fulfilment       Fulfilment
  status           OrderStatus
  /// The order's own copies of its store and address, as JSON.
  store            String
  address          String?
  /// Which prescription photo belongs to which line, as JSON.
  photos           String
  /// The customer's note to the store.
  note             String        @default("")
  subtotalMinor    Int
  deliveryFeeMinor Int
  tipMinor         Int
  totalMinor       Int
  paymentMethodId  String
  cancelReason     String?
  /// Set when it could not be handed over: whether the operator has decided on its money yet.
  failedHandover   FailedHandover?
  readyAt          DateTime
  pickupAt         DateTime?
  /// Set once a takeaway's ready time has been put off: the earliest that was promised, and the
  /// last that the customer was notified of.
  promisedAt       DateTime?
  notifiedReadyAt  DateTime?
  /// For an order that came while its store was closed: when the time to answer begins.
  answerFrom       DateTime?
  pickupCode       String?
  wrongCodes       Int           @default(0)
  codeLockedUntil  DateTime?
  arrivalState     ArrivalState?
  arrivalNote      String?
  agentId          String?
  agentName        String?
  /// The name of the agent who took it from the store. Another may have it by now.
  pickedUpBy       String?
  /// When a takeaway that is ready starts to count as not collected.
  lapsesAt         DateTime?
  closedAt         DateTime?
  createdAt        DateTime

  lines       OrderLine[]
  refunds     Refund[]
  events      OrderEvent[]
  messages    Message[]
  problems    OrderProblem[]
  position    AgentPosition?
  review      Review?
  restoreHold RestoreHold?

  @@unique([storeId, pickupCode])
  @@index([userId, createdAt, id])
  @@index([userId, closedAt, createdAt, id])
  @@index([status, createdAt, id])
  @@index([createdAt, id])
  @@index([storeId, createdAt, id])
  @@index([groupId])
  @@index([failedHandover])
}

/// A product as it was ordered. Later changes to the catalogue don't reach it.
model OrderLine {
  id                   String  @id
  orderId              String
  order                Order   @relation(fields: [orderId], references: [id])
  /// From 1, in the cart's order.
  position             Int
  productId            String
  name                 String
  qty                  Int
  /// One unit with its choices.
  priceMinor           Int
  /// Included in the price: the product's rate at the time of sale, or else the store's.
  taxRatePercent       Float?
  imageUrl             String?
  artworkUrl           String?
  prescriptionRequired Boolean
  ageRestricted        Boolean
  /// A JSON list.
  choices              String  @default("[]")
  note                 String  @default("")
  ifMissing            IfMissing @default(refund)
  /// Null unless the store has reported a shortage of it.
  suppliedQty          Int?
  /// What the store sent for the missing units, as JSON.
  replacement          String?

  @@unique([orderId, position])
}

/// An order's refunds are written under its lock, and together never pass its total.
model Refund {
  /// Also its reference at the gateway.
  id          String      @id
  orderId     String
  order       Order       @relation(fields: [orderId], references: [id])
  /// From 1, in the order in which they came to be owed.
  position    Int
  amountMinor Int
  reason      String
  state       RefundState
  /// Set while it is pending: when to ask the gateway next.
  dueAt       DateTime?
  createdAt   DateTime

  @@unique([orderId, position])
  @@index([state, dueAt])
}

/// An order or a charge that was open in a backup. It moves no money until the operator settles it.
model RestoreHold {
  id      String         @id
  orderId String?        @unique
  order   Order?         @relation(fields: [orderId], references: [id], onDelete: Cascade)
  groupId String?        @unique
  group   CheckoutGroup? @relation(fields: [groupId], references: [id], onDelete: Cascade)
}

enum ArrivalState {
  on_my_way
  here
}

enum EventKind {
  status
  arrival
  message
  problem
  shortage
  /// The store or the operator has granted one.
  refund
  /// Anything else that the customer's screen shows, such as a new ready time.
  change
}

enum Notice {
  unread
  read
}

/// The timeline, the notifications, the socket events and the partner feed are all read from here.
model OrderEvent {
  /// In commit order.
  number     BigInt       @id
  kind       EventKind
  orderId    String
  order      Order        @relation(fields: [orderId], references: [id])
  userId     String?
  /// The order's, so that a store's feed reads only its own rows.
  storeId    String       @default("")
  isDelivery Boolean
  status     OrderStatus?
  messageId  String?      @unique
  message    Message?     @relation(fields: [messageId], references: [id], onDelete: Cascade)
  /// Set on the events that are notifications.
  notice     Notice?
  /// Set on the notification of a delay.
  delayFrom  DateTime?
  delayTo    DateTime?
  at         DateTime

  @@index([orderId, number])
  @@index([userId, number])
  @@index([userId, notice])
  @@index([storeId, number])
}

/// The agent's last stored position, kept only while the order is open.
model AgentPosition {
  orderId String @id
  order   Order  @relation(fields: [orderId], references: [id])
  lat     Float
  lng     Float
  /// Milliseconds since 1970, which both databases compare the same way in plain SQL.
  atMs    BigInt
}

enum SenderRole {
  customer
  agent
}

model Message {
  id         String     @id
  orderId    String
  order      Order      @relation(fields: [orderId], references: [id])
  senderRole SenderRole
  /// The agent's name when the agent wrote it.
  senderName String?
  text       String
  clientId   String?
  createdAt  DateTime

  event OrderEvent?

  @@unique([orderId, clientId])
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
  /// Set when the operator took it down. The row stays, so that its author can't post it again.
  removedAt DateTime?

  reports ReviewReport[]

  @@index([storeId, createdAt, id])
  @@index([userId])
}

model ReviewReport {
  reviewId  String
  review    Review   @relation(fields: [reviewId], references: [id], onDelete: Cascade)
  userId    String
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  reason    String
  createdAt DateTime

  @@id([reviewId, userId])
  @@index([userId])
}

enum ProblemKind {
  missing
  wrong
  damaged
  late
  other
}

/// What a customer reported about an order.
model OrderProblem {
  id        String      @id
  orderId   String
  order     Order       @relation(fields: [orderId], references: [id])
  kind      ProblemKind
  /// A JSON list.
  lineIds   String
  text      String
  createdAt DateTime
  /// Set when a refund followed, or the operator dismissed it.
  settledAt DateTime?

  @@index([orderId])
  @@index([settledAt])
}

model Photo {
  id        String    @id
  userId    String
  user      User      @relation(fields: [userId], references: [id], onDelete: Cascade)
  /// Null once an order uses it.
  expiresAt DateTime?
  createdAt DateTime
  bytes     Bytes

  @@index([userId])
  @@index([expiresAt])
}
