// This folder is the one schema. `npm run db:generate` derives the PostgreSQL copy from it.

datasource db {
  provider = "sqlite"
}

/// Facts about the database itself, such as whether `demo` or `serve` owns it.
model Fact {
  name  String @id
  value String
}

/// Numbers that follow commit order, which a PostgreSQL sequence does not.
model Counter {
  name  String @id
  value BigInt
}
