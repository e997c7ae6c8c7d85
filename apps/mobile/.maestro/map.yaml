appId: org.boothwalk.app
name: Find the nearest restroom and first aid
---
- runFlow: steps/launch.yaml
- tapOn:
    id: tab-map
- setLocation:
    latitude: 38.412
    longitude: -87.758
- assertNotVisible: .*distances from festival center.
- tapOn:
    id: map-chip-restroom
- assertVisible:
    id: map-chip-restroom
    selected: true
- tapOn:
    id: map-chip-firstAid
- assertVisible:
    id: map-chip-firstAid
    selected: true
