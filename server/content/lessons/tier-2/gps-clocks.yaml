title: How a Phone Knows Where It Is
tier: 2
steps:
  - read: About thirty GPS satellites circle Earth. Each carries atomic clocks and sends out a signal that says where it is and exactly what time it is.
  - spell: Spell "signal".
    answer: signal
  - read: A phone measures how long each message took to arrive, which gives a distance. With four satellites, it can work out its own position.
  - spell: How many satellites does a phone need?
    answer: 4
    acceptedAnswers: [four]
  - spell: What does the travel time of a message give?
    answer: distance
    acceptedAnswers: [a distance]
  - read: The math needs Earth's exact shape, which is not a perfect sphere. Gladys West, a mathematician who grew up on a Virginia farm, spent years programming computers to model it.
  - spell: Earth is not a perfect what?
    answer: sphere
    acceptedAnswers: [ball]
  - spell: Is there any value in getting lost? What is it?
