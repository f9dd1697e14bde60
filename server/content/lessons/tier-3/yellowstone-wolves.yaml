title: The Wolves Come Back
tier: 3
steps:
  - read: By 1926, the last wolf pack in Yellowstone National Park had been killed. With fewer predators, elk multiplied and chewed young willows down to stubs.
  - spell: Which national park lost its wolves?
    answer: Yellowstone
  - read: In 1995, biologists released fourteen wolves from Canada. Elk numbers fell. Along some streams the willows grew tall again, and beavers returned to build dams.
  - spell: How many wolves were released in 1995?
    answer: 14
    acceptedAnswers: [fourteen]
  - read: Scientists still debate how much credit the wolves deserve, since bears, cougars and weather also matter. In an ecosystem, a change rarely has just one cause.
  - spell: Spell "ecosystem".
    answer: ecosystem
  - spell: What would you tell a rancher who is worried about wolves?
