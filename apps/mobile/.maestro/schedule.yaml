appId: org.boothwalk.app
name: Open an event and find its stage
---
- runFlow: steps/launch.yaml
- tapOn:
    id: tab-schedule
- tapOn:
    id: event-row
    index: 1
- tapOn:
    id: event-stage
- assertVisible:
    id: tab-map
    selected: true
