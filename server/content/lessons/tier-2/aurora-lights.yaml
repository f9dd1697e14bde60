title: When the Sky Glows
tier: 2
steps:
  - read: The Sun throws out a constant stream of charged particles. Earth acts like a giant magnet and guides some of that energy toward the poles.
  - spell: Earth acts like a giant what?
    answer: magnet
    acceptedAnswers: [a magnet]
  - read: About sixty miles up and higher, particles strike the thin air and make it shine. This is the aurora. Its green comes from oxygen, and its blue and purple from nitrogen.
  - spell: Spell "aurora".
    answer: aurora
  - spell: Which gas glows green?
    answer: oxygen
  - read: The Sun's activity peaks about every eleven years. In a huge solar storm in 1859, the lights were seen from Cuba and telegraph equipment threw sparks.
  - spell: About how many years pass between the Sun's peaks?
    answer: 11
    acceptedAnswers: [eleven]
  - spell: How would you describe these lights to someone far away?
