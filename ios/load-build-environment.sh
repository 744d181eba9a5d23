# Sourced by the build phases that bundle the JavaScript and upload to Sentry.

# Loads .xcode.env and .xcode.env.local.
. "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
# Sentry's script would load them again with tracing on, and so print the token in the build log.
export WITH_ENVIRONMENT=/dev/null

if [ -z "$SENTRY_AUTH_TOKEN" ]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

# A debug build on a device embeds a bundle, which it loads when Metro is unreachable.
if [ "$CONFIGURATION" = Debug ]; then
  export ENTRY_FILE=dev/index.tsx
fi
