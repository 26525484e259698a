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
  unit       String   @default("")
  recipientName  String?
  recipientPhone String?
  /// Null where whoever saved it did not say.
  pinSource  String?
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
  /// Where it is filed: see `services/places/grid.ts`.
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

/// The part of a street that lies in one area of about 5 km, with all its doors.
model Street {
  /// The area and the name, as `streetId` spells them.
  id     String @id
  area   Int
  name   String
  /// JSON: see `services/places/streets/street-rows.ts`.
  doors  String
  credit String
  west   Float
  south  Float
  east   Float
  north  Float

  @@index([area, south, north, west, east])
}

/// A word under which a street is found. The migration makes the key's index hold the whole row,
/// and sorts `key` by bytes, so that the words with one beginning are one range of that index.
model StreetWord {
  key      String
  streetId String
  /// The street's name that has the word, which may be in another language than its own.
  name     String
  lat      Float
  lng      Float

  @@id([key, streetId, name])
}

/// A place where imported addresses have this city or postal code.
model Locality {
  key  String
  area Int
  lat  Float
  lng  Float

  @@id([key, area])
}
