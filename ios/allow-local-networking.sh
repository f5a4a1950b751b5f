#!/bin/sh
# Lets a Debug build reach Metro and the development API over HTTP. It edits the
# built Info.plist, so that a Release build has no App Transport Security exception.
set -e

[ "$CONFIGURATION" = Debug ] || exit 0

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
plutil -replace NSLocalNetworkUsageDescription -string "This build connects to the development server on your network." "$info_plist"
