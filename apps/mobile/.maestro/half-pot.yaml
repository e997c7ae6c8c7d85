appId: org.boothwalk.app
name: Read the half pot and the data status
---
- runFlow: steps/launch.yaml
- tapOn:
    id: tab-more
- assertVisible:
    id: half-pot-card
- scrollUntilVisible:
    element:
      id: data-status
- assertVisible: Updated .* · offline copy|Offline copy from .*
