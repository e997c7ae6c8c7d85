appId: org.boothwalk.app
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- assertVisible:
    id: food-search
