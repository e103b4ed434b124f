# Sourced by .ci/run. Installs the system packages and puts the Kotlin and Swift toolchains on PATH.

TOOLCHAIN_DIRECTORY=/opt/cueline-ci
KOTLIN_PREFIX=$TOOLCHAIN_DIRECTORY/kotlin
SWIFT_ROOT=$TOOLCHAIN_DIRECTORY/trixie
SWIFT_PACKAGES=(swiftlang swiftlang-dev libc6-dev libstdc++-14-dev libsrt-openssl-dev libssl-dev pkg-config)

export DEBIAN_FRONTEND=noninteractive

install_debian_packages() {
  apt-get update -qq
  apt-get install -y -qq --no-install-recommends \
    chromium postgresql redis-server shellcheck debootstrap \
    ffmpeg srt-tools libsrt-openssl-dev \
    gstreamer1.0-tools gstreamer1.0-plugins-base gstreamer1.0-plugins-good gstreamer1.0-plugins-bad \
    junit4 libhamcrest-java libjna-java
}

install_kotlin() {
  if [ ! -x "$KOTLIN_PREFIX/bin/kotlinc" ]; then
    micromamba create -y -q -p "$KOTLIN_PREFIX" -c conda-forge kotlin=2.3.20 ktlint=1.8.0 openjdk=17 mediamtx=1.17.1
  fi
  # The conda-forge launchers locate their files through CONDA_PREFIX and JAVA_HOME.
  for tool in java kotlinc ktlint mediamtx; do
    write_launcher "$tool" \
      "CONDA_PREFIX=$KOTLIN_PREFIX JAVA_HOME=$KOTLIN_PREFIX/lib/jvm exec $KOTLIN_PREFIX/bin/$tool \"\$@\""
  done
}

# Debian 12 has no Swift 6, so it runs Debian 13's package in a chroot.
install_swift() {
  if ! grep -q '^VERSION_ID="12"' /etc/os-release; then
    apt-get install -y -qq --no-install-recommends "${SWIFT_PACKAGES[@]}"
    return
  fi
  if [ ! -e "$SWIFT_ROOT/.installed" ]; then
    local mirror_url
    # shellcheck disable=SC2016 # $(REPO_URI) is an apt format field, not a command substitution.
    mirror_url=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' 'Identifier: Packages' | sed -n 1p)
    debootstrap --variant=minbase --include=ca-certificates trixie "$SWIFT_ROOT" "$mirror_url" >/dev/null
    cp /etc/ssl/certs/ca-certificates.crt "$SWIFT_ROOT/etc/ssl/certs/"
    chroot "$SWIFT_ROOT" apt-get update -qq
    chroot "$SWIFT_ROOT" apt-get install -y -qq --no-install-recommends "${SWIFT_PACKAGES[@]}" >/dev/null
    touch "$SWIFT_ROOT/.installed"
  fi
  install -m 755 .ci/run-in-chroot "$TOOLCHAIN_DIRECTORY/bin/run-in-chroot"
  for tool in swift swiftc; do
    write_launcher "$tool" "exec $TOOLCHAIN_DIRECTORY/bin/run-in-chroot $SWIFT_ROOT $tool \"\$@\""
  done
}

write_launcher() {
  local launcher_path=$TOOLCHAIN_DIRECTORY/bin/$1
  printf '#!/bin/sh\n%s\n' "$2" >"$launcher_path"
  chmod +x "$launcher_path"
}

install_system_packages() {
  mkdir -p "$TOOLCHAIN_DIRECTORY/bin"
  install_debian_packages
  install_kotlin
  install_swift
  export PATH=$TOOLCHAIN_DIRECTORY/bin:$PATH
}
