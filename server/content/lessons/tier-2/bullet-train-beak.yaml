title: The Train With a Bird's Beak
tier: 2
steps:
  - read: Japan's bullet trains began running in 1964. As they got faster, a problem grew. Each train pushed air through a tunnel and made a boom at the far end.
  - spell: In what year did the trains begin running?
    answer: 1964
  - spell: Spell "tunnel".
    answer: tunnel
  - read: One engineer, Eiji Nakatsu, loved watching birds. He knew that a kingfisher dives from air into water with hardly a splash, thanks to its long, tapered beak.
  - spell: A diving kingfisher makes hardly a what?
    answer: splash
    acceptedAnswers: [a splash]
  - read: His team gave the new train a long nose of a similar shape. It ran faster and quieter, and it used less energy.
  - spell: Spell "energy".
    answer: energy
  - spell: Which of your interests could help solve a problem?
