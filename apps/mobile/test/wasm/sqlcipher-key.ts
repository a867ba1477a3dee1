/** Returns the statements that make SQLite3 Multiple Ciphers use the phone's SQLCipher 4 format. */
export function getSqlCipherKeySql(keyHex: string): string {
  return `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${keyHex}'";`;
}
