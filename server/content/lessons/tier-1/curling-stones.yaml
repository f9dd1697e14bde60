title: Chess on Ice
tier: 1
steps:
  - read: Curling began on frozen ponds in Scotland. Players slide a heavy granite stone toward a target that they call the house.
  - spell: What is the target called?
    answer: house
    acceptedAnswers: [the house]
  - read: A gentle spin makes the stone curve. Teammates sweep ahead of it with brooms, which helps it travel farther and straighter.
  - spell: Spell "sweep".
    answer: sweep
  - read: A team has four players, and each throws two stones in a round. The captain, called the skip, plans the shots. By tradition, players report their own fouls.
  - spell: Four players throw two stones each. How many stones is that?
    answer: 8
    acceptedAnswers: [eight]
  - spell: What makes someone a teammate you can trust?
