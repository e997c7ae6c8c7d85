appId: org.boothwalk.app
---
- openLink: ${PLAN_LINK}
# iOS asks for confirmation the first time that a custom scheme is opened.
- runFlow:
    when:
      visible: Open in .*Boothwalk.*
    commands:
      - tapOn: Open
