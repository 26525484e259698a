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

/// One place of a postal code. A code can have several.
model PostalPlace {
  country    String
  /// The code as `postalCodeKey` spells it.
  key        String
  city       String
  postalCode String
  lat        Float
  lng        Float
  /// GeoNames' grade, from 1 (estimated) to 6 (the centre of its addresses), or 0.
  accuracy   Int
  /// The strip of latitude that it lies in, so that one index narrows both directions.
  strip      Int

  @@id([country, key, city])
  @@index([strip, lng, lat])
}

/// A street, river, park or other shape of the built-in map.
model MapShape {
  /// A hash of the content, which makes saving it again harmless.
  id       String  @id
  /// Where it is filed: see `services/map/grid.ts`.
  cell     Int
  kind     String
  name     String?
  /// GeoJSON.
  geometry String
  credit   String
  /// The feature's id in the file that it came from, by which a newer file replaces it.
  sourceId String?
  west     Float
  south    Float
  east     Float
  north    Float

  @@index([cell, west, east, south, north])
}
