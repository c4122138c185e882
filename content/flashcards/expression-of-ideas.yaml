domain: Expression of Ideas
flashcards:
  - id: card-eoi-001
    front: |-
      Transitions: what should you do before reading the choices?
    back: |-
      Read the sentences on both sides of the blank and name their relationship: addition, contrast, result, example or sequence. Then pick the transition that signals it.
  - id: card-eoi-002
    front: |-
      What does *however* signal?
    back: |-
      Contrast: the next idea goes against or limits the last.
      The app is popular. *However*, it has never made a profit.
  - id: card-eoi-003
    front: |-
      What do *therefore*, *thus* and *consequently* signal?
    back: |-
      A result or conclusion that follows from the previous idea.
      Frost killed the blossoms. *Consequently*, the orchard bore little fruit.
  - id: card-eoi-004
    front: |-
      Rhetorical Synthesis: what should you read first?
    back: |-
      The student’s goal. Break it into requirements and find the choice that meets them all. The choices are usually all accurate, so accuracy alone won’t decide.
  - id: card-eoi-005
    front: |-
      What do *for example* and *for instance* signal?
    back: |-
      One case that illustrates a general statement.
      Some animals use tools. *For instance*, sea otters crack shells with rocks.
  - id: card-eoi-006
    front: |-
      What do *moreover*, *furthermore* and *in addition* signal?
    back: |-
      Another point in the same direction.
      The new buses are quieter. *Moreover*, they cost less to run.
  - id: card-eoi-007
    front: |-
      Goal: emphasize a *similarity*. What does the answer need?
    back: |-
      Both subjects and a feature they share, often with *both* or *like*.
      “Both the harp and the lute are played by plucking strings.”
  - id: card-eoi-008
    front: |-
      What do *similarly* and *likewise* signal?
    back: |-
      A different subject that behaves in the same way.
      Runners ease off before a race. *Likewise*, singers rest their voices before a concert.
  - id: card-eoi-009
    front: |-
      What do *by contrast* and *on the other hand* signal?
    back: |-
      A difference between two subjects or two sides of an issue.
      Oak is hard and heavy. Balsa, *by contrast*, is soft and light.
  - id: card-eoi-010
    front: |-
      Goal: emphasize a *difference*. What does the answer need?
    back: |-
      Both subjects, contrasted on the same feature.
      “The north trail is two miles long, whereas the south trail is nine.”
      Describing only one isn’t enough.
  - id: card-eoi-011
    front: |-
      What do *nevertheless*, *nonetheless* and *even so* signal?
    back: |-
      Something is true despite what was just said.
      The forecast promised sleet. *Nevertheless*, hundreds lined up for the parade.
  - id: card-eoi-012
    front: |-
      What do *subsequently* and *afterward* signal?
    back: |-
      A later event, with no claim that the first one caused it.
      The building opened as a bank. *Subsequently*, it served as a school.
  - id: card-eoi-013
    front: |-
      Goal: introduce something to an *unfamiliar* audience. What does the answer need?
    back: |-
      The basics of who or what it is.
      “The theremin, an electronic instrument played without being touched, has an eerie sound.”
  - id: card-eoi-014
    front: |-
      What do *in other words* and *that is* signal?
    back: |-
      The same idea, restated more clearly.
      The species is endemic to the island. *That is*, it occurs naturally nowhere else.
  - id: card-eoi-015
    front: |-
      What does *instead* signal?
    back: |-
      A replacement for something just rejected or not done.
      The author didn’t type her drafts. *Instead*, she dictated them while walking.
  - id: card-eoi-016
    front: |-
      Goal: address an audience *already familiar* with the subject. What should the answer leave out?
    back: |-
      Definitions and background that the audience already knows. It should go straight to the new point. Readers who know the theremin don’t need to be told that it’s an instrument.
  - id: card-eoi-017
    front: |-
      What do *specifically* and *in particular* signal?
    back: |-
      A narrowing to the exact detail behind a broader statement.
      The editor wanted one change. *Specifically*, she asked for a shorter title.
  - id: card-eoi-018
    front: |-
      What do *in fact* and *indeed* signal?
    back: |-
      A stronger statement that confirms or goes beyond the last one.
      The play was no failure. *In fact*, it sold out every night.
  - id: card-eoi-019
    front: |-
      Goal: present a study’s *aim*. What does the answer need?
    back: |-
      The question the researchers set out to answer, rather than what they did or found.
      “The team sought to learn whether bees can tell shapes apart.”
  - id: card-eoi-020
    front: |-
      What does *meanwhile* signal?
    back: |-
      Something else happening at the same time.
      The actors rehearsed upstairs. *Meanwhile*, the crew painted the set.
  - id: card-eoi-021
    front: |-
      What do *granted*, *admittedly* and *to be sure* signal?
    back: |-
      A concession: the writer accepts a point that cuts against the argument.
      The train is the best way to go. *Granted*, it costs more than the bus.
  - id: card-eoi-022
    front: |-
      Goal: describe a study’s *method*. What does the answer need?
    back: |-
      What the researchers did: the procedure, tools or measurements.
      “The team put sugar water on paper circles and plain water on squares, then counted the bees’ visits.”
  - id: card-eoi-023
    front: |-
      What do *previously* and *formerly* signal?
    back: |-
      A step back to an earlier time.
      The clinic now keeps digital records. *Previously*, it stored everything in paper files.
  - id: card-eoi-024
    front: |-
      What do *finally* and *ultimately* signal?
    back: |-
      The last step or the eventual outcome.
      The council weighed a dozen sites for the pool. *Ultimately*, it chose the old rail yard.
  - id: card-eoi-025
    front: |-
      Goal: present a study’s *findings*. What does the answer need?
    back: |-
      What the study showed, rather than its question or procedure.
      “The bees learned to favor the shape that held sugar water.”
  - id: card-eoi-026
    front: |-
      What does *to that end* signal?
    back: |-
      An action taken to reach the goal just stated.
      The library wants more teenage visitors. *To that end*, it has opened a recording studio.
  - id: card-eoi-027
    front: |-
      What does *in turn* signal?
    back: |-
      The next link in a chain of effects.
      Rain brings more seeds, which feed more mice. The mice, *in turn*, support more owls.
  - id: card-eoi-028
    front: |-
      Goal: make and support a *generalization*. What does the answer need?
    back: |-
      A broad claim about a group, plus a specific case that backs it up.
      “Desert plants often store water: the saguaro holds it in its stem.”
  - id: card-eoi-029
    front: |-
      What does *alternatively* signal?
    back: |-
      Another option or explanation, with the first still possible.
      Visitors can climb the stairs to the summit. *Alternatively*, they can ride the cable car.
  - id: card-eoi-030
    front: |-
      What does *after all* signal?
    back: |-
      A reason for the previous statement, often one the reader will readily accept.
      No one was surprised that Jun won. *After all*, he had practiced for years.
  - id: card-eoi-031
    front: |-
      Goal: explain an *advantage*. What does the answer need?
    back: |-
      A benefit, and not merely a feature.
      “Because it’s lighter than steel, the aluminum frame makes the bike easier to carry.”
  - id: card-eoi-032
    front: |-
      What does *accordingly* signal?
    back: |-
      A sensible response to the situation just described.
      The organizers expected a record crowd. *Accordingly*, they ordered extra chairs.
  - id: card-eoi-033
    front: |-
      What does *on the contrary* signal?
    back: |-
      The opposite of a claim just denied is true.
      The criticism didn’t discourage her. *On the contrary*, it made her more determined.
  - id: card-eoi-034
    front: |-
      Goal: emphasize *duration*. What does the answer need?
    back: |-
      How long something lasted. A starting date alone doesn’t show that.
      “The mural took eleven years to complete.”
  - id: card-eoi-035
    front: |-
      What does *fittingly* signal?
    back: |-
      A detail that suits what was just described.
      The captain spent her life at sea. *Fittingly*, her memorial is a lighthouse.
  - id: card-eoi-036
    front: |-
      What do *in short*, *in sum* and *overall* signal?
    back: |-
      A summary of several earlier points.
      The tent leaks, sags and tears easily. *In short*, it’s a poor buy.
  - id: card-eoi-037
    front: |-
      Goal: give an *example* of a concept. What does the answer need?
    back: |-
      A specific case linked to the concept. A definition alone won’t do.
      “The stick insect, which resembles a twig, is an example of camouflage.”
  - id: card-eoi-038
    front: |-
      What do *regardless* and *in any case* signal?
    back: |-
      The next point holds no matter how the previous matter turns out.
      The vase may or may not be an antique. *Regardless*, the family won’t sell it.
  - id: card-eoi-039
    front: |-
      What does *conversely* signal?
    back: |-
      The same relationship, seen in reverse.
      Tightening a string raises its pitch. *Conversely*, loosening the string lowers it.
  - id: card-eoi-040
    front: |-
      A goal has two parts, such as “the discovery and its significance.” How do you choose?
    back: |-
      Check every choice for both parts. Wrong choices often handle one well and skip the other. The answer may meet a requirement without using the goal’s exact words.
  - id: card-eoi-041
    front: |-
      What does *in doing so* signal?
    back: |-
      Something achieved through the action just described.
      She translated her grandfather’s songs. *In doing so*, she brought them to a new audience.
  - id: card-eoi-042
    front: |-
      What does *otherwise* signal?
    back: |-
      What would happen if the previous condition weren’t met.
      Clay must dry fully before firing. *Otherwise*, it may crack in the kiln.
  - id: card-eoi-043
    front: |-
      What does *increasingly* signal?
    back: |-
      A trend that is growing over time.
      Farmers once checked every field on foot. *Increasingly*, they are sending drones.
  - id: card-eoi-044
    front: |-
      What does *that said* signal?
    back: |-
      A limit on the previous point, which still stands.
      The novel is a delight. *That said*, its last chapter feels rushed.
  - id: card-eoi-045
    front: |-
      Two transition choices mean the same thing, such as *thus* and *therefore*. What does that suggest?
    back: |-
      Both are probably wrong, since only one choice can be correct. Make sure they’re truly interchangeable, then test the other two against the text.
