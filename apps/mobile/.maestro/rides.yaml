appId: org.boothwalk.app
name: Check a rider's height
---
- runFlow: steps/launch.yaml
- tapOn:
    id: tab-rides
- tapOn:
    id: height-banner
- tapOn:
    id: height-input
- inputText: '110'
- tapOn:
    id: height-save
- assertVisible: Enter a height between 20 and 96 inches.
- eraseText
- inputText: '44'
- tapOn:
    id: height-save
- assertVisible: Rider 44 in · edit

# iOS joins a row's texts into one label; Android keeps them as descendants.
- runFlow:
    when:
      platform: iOS
    commands:
      - scrollUntilVisible:
          element: Giant Wheel, With adult.*
- runFlow:
    when:
      platform: Android
    commands:
      - scrollUntilVisible:
          element:
            id: ride-row
            containsDescendants:
              - text: Giant Wheel
              - text: With adult

- launchApp
- tapOn:
    id: tab-rides
- assertVisible: Rider 44 in · edit
