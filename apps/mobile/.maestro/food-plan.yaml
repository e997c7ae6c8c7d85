appId: org.boothwalk.app
name: Find a corn dog, star one booth and delete it from the plan
---
- runFlow: steps/launch.yaml
- tapOn:
    id: food-search
- inputText: corn dog
- pressKey: Enter
- tapOn: 'Star Corn Dog: choose a booth'
- assertVisible: Star the booth you want to buy from.
- tapOn:
    id: offering-star
    index: 1
- tapOn:
    id: go-back
- tapOn:
    id: open-favorites
- assertVisible: 1 stop
- assertVisible: Corn Dog
- swipe:
    from:
      id: favorite-row
    direction: LEFT
- assertVisible: Star food to build your plan.
