enum AuthProvider {
  google
  facebook
  apple
}

model User {
  id               String       @id
  authProvider     AuthProvider
  providerUserId   String
  /// What the provider needs to revoke its grant at deletion, encrypted.
  providerGrant    String?
  name             String
  phone            String       @default("")
  dateOfBirth      String?
  /// When the date of birth was last changed. Entering it for the first time doesn't count.
  birthDateChangedAt DateTime?
  defaultAddressId String?
  /// JSON lists. Only the customer ever sees them.
  diets            String       @default("[]")
  avoidAllergens   String       @default("[]")
  /// False between the provider's first answer and the app's first session.
  hasSignedIn      Boolean      @default(false)
  createdAt        DateTime

  sessions       Session[]
  signIns        SignIn[]
  addresses      Address[]
  recentSearches RecentSearch[]
  favourites     Favourite[]
  photos         Photo[]
  groups         CheckoutGroup[]
  orders         Order[]
  reviews        Review[]
  reviewReports  ReviewReport[]

  @@unique([authProvider, providerUserId])
}

model Session {
  id         String   @id
  tokenHash  String   @unique
  userId     String
  user       User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  deviceName String
  createdAt  DateTime
  lastSeenAt DateTime
  expiresAt  DateTime

  @@index([userId])
  @@index([expiresAt])
}

/// A sign-in under way. It is a row so that one server can finish what another began.
model SignIn {
  /// The hash of the state sent to the provider, and then of the code sent to the app.
  secretHash   String       @id
  provider     AuthProvider
  nonce        String
  verifier     String
  callbackUrl  String
  redirectUri  String
  appState     String
  appChallenge String
  userId       String?
  user         User?        @relation(fields: [userId], references: [id], onDelete: Cascade)
  expiresAt    DateTime

  @@index([userId])
  @@index([expiresAt])
}

/// A deleted account that its sign-in provider or the gateway has yet to be told of.
model OwedErasure {
  id        String        @id
  /// Null for the gateway.
  provider  AuthProvider?
  /// The id by which they know the customer.
  subject   String
  grant     String?
  dueAt     DateTime
  createdAt DateTime

  @@index([dueAt])
}
