title: A Real Computer Bug
tier: 1
steps:
  - read: In 1947, a computer at Harvard called the Mark II was not working properly. It filled a large room and did math with thousands of clicking switches.
  - spell: Spell "math".
    answer: math
  - read: The team searched the machine and found a moth stuck in switch number 70. They taped it into their logbook.
  - spell: What insect did they find?
    answer: moth
    acceptedAnswers: [a moth]
  - spell: What was the number of the switch?
    answer: 70
    acceptedAnswers: [seventy]
  - read: Engineers already called any fault a bug, so finding a real one was a fine joke. Grace Hopper, a pioneer of programming, loved to tell the story. The page is now in a museum.
  - spell: What do engineers call a fault?
    answer: bug
    acceptedAnswers: [a bug]
  - spell: Which piece of technology would you most like to fix?
