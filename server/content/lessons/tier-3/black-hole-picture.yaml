title: A Picture of the Invisible
tier: 3
steps:
  - read: A black hole has gravity so strong that even light cannot escape. The boundary of no return is called the event horizon.
  - spell: What is the boundary of no return called?
    answer: event horizon
    acceptedAnswers: [the event horizon]
  - read: To see one in a distant galaxy, astronomers needed a telescope as wide as Earth. They made one by linking eight observatories, from Hawaii to Spain to the South Pole.
  - spell: Spell "astronomers".
    answer: astronomers
  - spell: How many observatories were linked?
    answer: 8
    acceptedAnswers: [eight]
  - read: "There was too much data for the internet, so hard drives traveled by airplane. In 2019 the team revealed the image: a ring of glowing gas around a dark center."
  - spell: How did the hard drives travel?
    answer: airplane
    acceptedAnswers: [by airplane, plane, by plane, aeroplane, by air]
  - spell: What do you know is real even though you cannot see it?
