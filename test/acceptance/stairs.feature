Feature: Stairs

  Background:
    Given a project with levels at 0 and 3000 mm

  Scenario: The riser count follows from the target riser
    When I draw a stair with a target riser of 175 mm
    Then it shows 17 risers of 176.5 mm
    And there is no warning

  Scenario: Risers outside the project's range get a warning
    When I draw a stair with a target riser of 200 mm
    Then it shows 15 risers of 200 mm
    And I am warned "Risers of 200 mm are outside 150 mm to 190 mm"
