#!/bin/sh
# An Xcode build phase: gives the built app the version in package.json.
set -eu

cd "$SRCROOT/.."
version=$("$NODE_BINARY" --print "require('./package.json').version")

for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
