# Sourced by the asset scripts: moves into a temporary folder that is removed on exit.
set -euo pipefail
export LC_ALL=C

SCRIPTS=$(cd "$(dirname "${BASH_SOURCE[0]}")" && pwd)
ASSETS=$SCRIPTS/../../src/assets
WORKDIR=$(mktemp -d)
trap 'rm -rf "$WORKDIR"' EXIT
mkdir -p "$ASSETS"/{fonts,licences,sounds}
cd "$WORKDIR"

# unpack_npm <name@version> <folder>
unpack_npm() {
  mkdir "$2"
  tar -xzf "$(npm pack --silent "$1")" -C "$2" --strip-components 1
}

# unpack_debian <package>: into a folder of the same name, without installing it.
unpack_debian() {
  apt-get -qq download "$1"
  dpkg -x "$1"_*.deb "$1"
}
