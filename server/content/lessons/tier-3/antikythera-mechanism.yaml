title: The Computer in the Shipwreck
tier: 3
steps:
  - read: In 1900, sponge divers found an ancient shipwreck near the Greek island of Antikythera. Among its statues lay a corroded lump about the size of a shoebox.
  - spell: Who found the wreck?
    answer: sponge divers
    acceptedAnswers: [divers]
  - read: X-rays later revealed a mechanism with thirty surviving bronze gears. It is more than 2,000 years old.
  - spell: Spell "mechanism".
    answer: mechanism
  - spell: How many gears survive?
    answer: 30
    acceptedAnswers: [thirty]
  - read: Turning a handle moved pointers that tracked the Sun and Moon and predicted eclipses. Nothing so intricate is known for well over a thousand years afterward.
  - spell: Which events in the sky could it predict?
    answer: eclipses
    acceptedAnswers: [eclipse]
  - spell: Why do people so often underestimate what others can do?
