title: The Sport That Needs Silence
tier: 2
steps:
  - read: Goalball was invented in 1946 for veterans who had lost their sight in war. Each team has three players on court, and all wear eyeshades.
  - spell: How many players are on court, counting both teams?
    answer: 6
    acceptedAnswers: [six]
  - read: The ball has bells inside. Attackers hurl it along the floor, and defenders listen, then dive to block a goal as wide as the court.
  - spell: What is inside the ball?
    answer: bells
    acceptedAnswers: [bell]
  - read: Players find their position by feeling string taped to the floor. The crowd must keep total silence during play and may cheer only when it stops.
  - spell: Spell "silence".
    answer: silence
  - spell: How could a place you know be changed to suit more people?
