title: The Plant That Counts
tier: 2
steps:
  - read: The Venus flytrap grows wild only in wet ground in North and South Carolina. The soil there is poor, so it gets extra nutrients from insects and spiders.
  - spell: Spell "insects".
    answer: insects
  - read: Each trap has tiny trigger hairs. One touch could be a raindrop, so the plant waits. Two touches within about twenty seconds snap it shut.
  - spell: How many touches shut the trap?
    answer: 2
    acceptedAnswers: [two]
  - spell: What parts of the trap sense a touch?
    answer: hairs
    acceptedAnswers: [hair, trigger hairs]
  - read: More touches tell it to start digesting. It does all this with electric signals and no brain. Its flowers grow on tall stalks, well above the traps.
  - spell: Which organ does the plant manage without?
    answer: brain
    acceptedAnswers: [a brain]
  - spell: Does counting without a brain count as thinking? Why?
