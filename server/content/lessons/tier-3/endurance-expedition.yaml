title: The Ship That the Ice Took
tier: 3
steps:
  - read: In 1914, Ernest Shackleton sailed south in a ship named Endurance, planning to cross Antarctica. Sea ice trapped the ship for ten months, then crushed it.
  - spell: What was the ship's name?
    answer: Endurance
    acceptedAnswers: [the Endurance]
  - read: The 28 men camped on drifting ice, then rowed to a bare island. Six of them sailed a lifeboat 800 miles through storms to South Georgia to find help.
  - spell: Six of the 28 went for help. How many stayed behind?
    answer: 22
    acceptedAnswers: [twenty-two]
  - spell: Which island did the lifeboat reach?
    answer: South Georgia
  - read: All 28 survived, though the expedition never reached its goal. In 2022, robots found the wreck nearly two miles down, with its name still readable.
  - spell: Spell "expedition".
    answer: expedition
  - spell: Can a failure also be a success? Explain.
