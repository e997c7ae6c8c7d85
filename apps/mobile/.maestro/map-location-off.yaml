appId: org.boothwalk.app
name: Use the map without location
---
- launchApp:
    clearState: true
    permissions:
      all: unset
- tapOn:
    id: tab-map
- tapOn: (?i)don.t allow|deny
- assertVisible: Location off — distances from festival center.
- assertVisible:
    id: map-chip-restroom
