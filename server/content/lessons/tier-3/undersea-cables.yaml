title: The Internet Is Underwater
tier: 3
steps:
  - read: Almost all data that crosses an ocean travels by cable. In the deep sea, each cable is about as thick as a garden hose.
  - spell: A deep-sea cable is about as thick as what?
    answer: garden hose
    acceptedAnswers: [a garden hose, hose, a hose]
  - read: The first across the Atlantic carried telegraph messages in 1858. A greeting from Queen Victoria took about sixteen hours to send, and the cable failed within weeks.
  - spell: About how many hours did her greeting take?
    answer: 16
    acceptedAnswers: [sixteen]
  - spell: Spell "telegraph".
    answer: telegraph
  - read: Modern cables send pulses of light through glass threads called optical fibers. When an anchor breaks one, a repair ship fishes up the ends and joins them.
  - spell: What are the glass threads called?
    answer: optical fibers
    acceptedAnswers: [optical fibres, optical fiber, optical fibre, fiber optics, fibers]
  - spell: Does a message that takes longer to send mean more? Why or why not?
