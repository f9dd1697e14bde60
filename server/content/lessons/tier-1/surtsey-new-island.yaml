title: An Island Is Born
tier: 1
steps:
  - read: In November 1963, a fishing crew near Iceland saw smoke rising from the sea. A volcano was building a new island, soon named Surtsey.
  - spell: Spell "smoke".
    answer: smoke
  - spell: In what year did the island appear?
    answer: 1963
  - read: Waves might have washed the loose ash away, but lava flowed over it and hardened into a shield.
  - spell: What hardened into a shield?
    answer: lava
  - read: Only researchers may land, so they can watch life arrive by itself. Seeds floated in or came with birds. When gulls began nesting, their droppings fed the soil and meadows grew.
  - spell: Which nesting birds helped meadows grow?
    answer: gulls
    acceptedAnswers: [gull, seagulls, seagull]
  - spell: What would you name a new island, and why?
