/** Ends every `CREATE TABLE`, so that no table depends on the database's default character set. */
export const TABLE_OPTIONS = 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin';
