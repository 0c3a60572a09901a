const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** mysql2 reads further options, such as `ssl`, from the query string of `databaseUrl`. */
export function createDriverOptions(databaseUrl: string) {
  return {
    uri: databaseUrl,
    connectTimeout: 3000,
    // Without TLS, MySQL 8 takes a password only under its RSA key, which a network could replace.
    allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(new URL(databaseUrl).hostname),
    // Capturing a stack trace for every query costs more than a small query does.
    trace: false,
  };
}
