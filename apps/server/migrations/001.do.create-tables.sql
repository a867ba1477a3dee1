CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  login_secret_hash text NOT NULL,
  -- The sum over all of the account's objects.
  used_byte_count bigint NOT NULL DEFAULT 0 CHECK (used_byte_count >= 0),
  -- The sum over the objects that the current manifest lists.
  referenced_byte_count bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE tokens (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_by_account ON tokens (account_id);

CREATE TABLE manifests (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  hash text NOT NULL,
  bytes bytea NOT NULL
);

CREATE TABLE objects (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  hash text COLLATE "C" NOT NULL,
  byte_count integer NOT NULL,
  -- NULL while the current manifest lists the object.
  unreferenced_since timestamptz DEFAULT now(),
  bytes bytea NOT NULL,
  PRIMARY KEY (account_id, hash)
);
CREATE INDEX unreferenced_objects ON objects (unreferenced_since) WHERE unreferenced_since IS NOT NULL;
-- Ciphertext does not compress.
ALTER TABLE objects ALTER COLUMN bytes SET STORAGE EXTERNAL;

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
