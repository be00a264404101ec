#!/bin/sh
# Xcode runs this before it bundles a release. with-environment.sh sets NODE_BINARY.
exec "$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseConfig.js"
