#!/usr/bin/env bash
# `npm run dev`: starts the server's dev entry point and Expo. Arguments go to `expo start`.
set -euo pipefail

if ! poetry -C server run python -c 'import gable, uvicorn' 2>/dev/null; then
  echo "The server's packages are missing. Run: poetry -C server install" >&2
  exit 1
fi

# The API listens on every interface, so that a device on the same network reaches it.
export API_HOST="${API_HOST:-0.0.0.0}" API_PORT="${API_PORT:-8000}" APP_PORT="${APP_PORT:-8081}"
export EXPO_PUBLIC_API_PORT="$API_PORT" PUBLIC_URL="http://localhost:$APP_PORT"
# Expo then needs no account and no internet connection.
export EXPO_OFFLINE=1

exec concurrently --raw --kill-others \
  'poetry -C server run python -m dev' \
  "expo start dev --dev-client --port $APP_PORT $*"
