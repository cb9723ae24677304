#!/usr/bin/env bash
# Runs a command with TEST_MYSQL_URL naming a throwaway MariaDB on a free loopback port.
set -euo pipefail
PATH=$PATH:/usr/sbin

folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || { kill "$server" && wait "$server"; } || true; rm -rf "$folder"' EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
options=(--no-defaults --datadir="$folder/data" --user="$(id -un)")
fail() { cat "$folder/log" >&2; exit 1; }

mariadb-install-db "${options[@]}" --auth-root-authentication-method=normal --skip-test-db >"$folder/log" 2>&1 || fail
mariadbd "${options[@]}" --bind-address=127.0.0.1 --port="$port" --socket="$folder/socket" >"$folder/log" 2>&1 &
server=$!
until mariadb-admin --no-defaults --socket="$folder/socket" --user=root ping >/dev/null 2>&1; do
  kill -0 "$server" 2>/dev/null || fail
  sleep 0.2
done

TEST_MYSQL_URL="mysql://root@127.0.0.1:$port/" "$@"
