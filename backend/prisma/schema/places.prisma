model Address {
  id         String   @id
  userId     String
  user       User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  label      String
  line       String
  postalCode String
  city       String
  lat        Float
  lng        Float
  notes      String
  createdAt  DateTime

  @@index([userId])
}
