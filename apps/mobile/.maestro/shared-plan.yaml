appId: org.boothwalk.app
name: Open a shared plan, with the app stopped and running
env:
  # One Corn Dog from the sample festival.
  PLAN_LINK: 'boothwalk://plan#1.j9cve.w3mp'
---
- runFlow: steps/launch.yaml
- stopApp
- runFlow: steps/open-plan-link.yaml
- tapOn: Add 1 item to my plan
- assertVisible: Corn Dog
- runFlow: steps/open-plan-link.yaml
- assertVisible: All of this is already in your plan.
