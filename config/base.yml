# Defaults. config/<NODE_ENV>.yml, config/local.yml and then environment
# variables override them: content.port is BOOTHWALK_CONTENT_PORT.
# Paths are relative to the repository's root.

content:
  # The public address of the web guide and the content service. The phone app,
  # shared links, the poster and the app links all follow from it.
  url: http://localhost:4000
  host: 127.0.0.1
  port: 4000

desk:
  host: 127.0.0.1
  port: 4001
  # The proxies whose X-Forwarded-* headers are believed: addresses or ranges,
  # separated by commas.
  trustedProxies: loopback
  sessionHours: 168

database:
  path: data/boothwalk.db

stores:
  # For the two .well-known files that let a link open the installed app.
  appleTeamId: ''
  # SHA-256 fingerprints of the signing certificates, separated by commas.
  androidFingerprints: ''
