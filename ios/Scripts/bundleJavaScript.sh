#!/bin/sh
set -e

# Babel inlines both values, so a bundle built without them cannot be configured afterwards.
if [ "$CONFIGURATION" = Release ]; then
  if [ -z "$RELAY_URL" ] || [ -z "$AI_PROVIDER_NAME" ]; then
    echo 'error: Export RELAY_URL and AI_PROVIDER_NAME in ios/.xcode.env.local.' >&2
    exit 1
  fi
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
