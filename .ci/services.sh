# Source this from the project's root. It installs PostgreSQL and SeaweedFS if they are missing,
# starts them on loopback until the shell exits, and exports TEST_DATABASE_URL and TEST_S3_*,
# which make every test server use them.

if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi

exec {services_output}< <(exec node --import tsx tests/support/services/main.ts)
services_pid=$!
trap 'kill "$services_pid" 2>/dev/null && wait "$services_pid"' EXIT
read -r -u "$services_output" -a services_variables || {
  echo 'PostgreSQL and SeaweedFS did not start.' >&2
  return 1
}
export "${services_variables[@]}"
